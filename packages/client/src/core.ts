// What the phone app, the staff console and the client for Node share.
export * from './errors'
export * from './request'
export * from './signedIn'

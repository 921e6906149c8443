// What a native call can do besides succeed. Each acts on the stand-in's next call only.

/** Rejects as a native module does, with a code from that library's source. */
export const refuseOnce = (standIn, code) => standIn.mockImplementationOnce(() => Promise.reject(Object.assign(new Error(code), { code })))

/** Holds the call: for good, or until `answer` lets it go on as usual or with the given result. */
export const holdOnce = (standIn) => {
  const usual = standIn.getMockImplementation()
  let release
  const reached = new Promise((onCall) => {
    standIn.mockImplementationOnce((...input) => new Promise((resolve) => {
      release = (result) => resolve(result ?? usual(...input))
      onCall(input)
    }))
  })
  return { reached, answer: (result) => reached.then(() => release(result)) }
}

const keyOf = (name: string) => `slr:secret:${name}`

export const readSecret = async (name: string): Promise<string | null> => localStorage.getItem(keyOf(name))

/** A browser has no keychain; its storage is private to this origin. Null removes the secret. */
export const writeSecret = async (name: string, value: string | null): Promise<void> => {
  if (value === null) {
    localStorage.removeItem(keyOf(name))
  } else {
    localStorage.setItem(keyOf(name), value)
  }
}

/** Tells of a change made in another tab. */
export const watchSecret = (name: string, listener: () => void): void => {
  window.addEventListener('storage', ({ key }) => {
    if (key === null || key === keyOf(name)) {
      listener()
    }
  })
}

/** Runs one read-then-write of the secrets at a time, across tabs. Browsers offer no locks to plain HTTP on a home network. */
export const withSecretsLock = async <Result>(work: () => Promise<Result>): Promise<Result> =>
  (window.isSecureContext ? navigator.locks.request('slr:secrets', work) : work())

export const hasKeychain: boolean = false

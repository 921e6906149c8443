// Each feature's work at launch, outside React: background tasks, and what follows sign-in and sign-out.
import './account'
import './conversation'
import './listings'
import './notifications'
import './offlineShell'
import './rentals'
import './seenNews'
import './tracker'

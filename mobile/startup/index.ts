// Each feature's work at launch, outside React: background tasks, and what follows sign-in and sign-out.
import './account'
import './conversation'
import './notifications'
import './screens'
import './tracker'

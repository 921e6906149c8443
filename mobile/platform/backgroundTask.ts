import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { inTime } from './inTime'

const NAME = 'fetch-news'
const SHORTEST_MINUTES = 15

/** Work that the system runs now and then while the app is closed. Call it while modules load: such a start draws no screen. */
export const defineBackgroundTask = (run: () => Promise<unknown>) => {
  defineTask(NAME, () => run().then(() => BackgroundTaskResult.Success, () => BackgroundTaskResult.Failed))
  return {
    start: () => registerTaskAsync(NAME, { minimumInterval: SHORTEST_MINUTES }),
    stop: () => inTime(unregisterTaskAsync(NAME)),
  }
}

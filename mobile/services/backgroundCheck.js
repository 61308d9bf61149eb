import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { checkForPushes } from '../redux/api/notifications';
import { persistor, store } from '../redux/store';
import { createPushService, PUSH_CHECK_TASK } from './PushService';

const savedStateLoaded = () =>
  new Promise((resolve) => {
    if (persistor.getState().bootstrapped) return resolve();
    return persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

// Defined as the script loads, because the phone starts a closed app for this with no screen.
defineTask(PUSH_CHECK_TASK, async () => {
  await savedStateLoaded();
  const hasChecked = await store.dispatch(checkForPushes(createPushService()));
  await persistor.flush();
  return hasChecked ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

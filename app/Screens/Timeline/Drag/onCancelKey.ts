import { onBack } from '@Services/backButton';

/** Android's Back. It returns the function that stops listening. */
export const onCancelKey = (cancel: () => void): (() => void) =>
  onBack(() => {
    cancel();
    return true;
  });

import { EmptyState, Screen } from '../../ui/index.js';

/** Replaces a form that the member may not submit. `heading` and `message` say who may. */
export function LockedScreen({ title, backHref, heading, message }) {
  return (
    <Screen title={title} backHref={backHref}>
      <EmptyState icon="lock-outline" tone="neutral" title={heading} message={message} />
    </Screen>
  );
}

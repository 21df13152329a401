export const SYNC_STATE_APPEARANCE = {
  local: { tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { tone: 'success', icon: 'cloud-check-outline' },
  failed: { tone: 'danger', icon: 'cloud-alert' },
};

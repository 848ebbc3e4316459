// Behaves as Android does: the tags outlive an activity, and its window's flag does not.
export const awakeTags = new Set();
export const activity = { exists: true, keepsScreenOn: false };

function requireActivity() {
  if (!activity.exists) throw new Error('The current activity is no longer available');
}

export async function activateKeepAwakeAsync(tag) {
  requireActivity();
  if (awakeTags.size === 0) activity.keepsScreenOn = true;
  awakeTags.add(tag);
}

export async function deactivateKeepAwake(tag) {
  requireActivity();
  if (awakeTags.delete(tag) && awakeTags.size === 0) activity.keepsScreenOn = false;
}

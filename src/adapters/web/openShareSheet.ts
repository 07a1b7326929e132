/** Reports whether this browser has a share sheet that accepts `data`. */
export function canShare(data: ShareData): boolean {
  return navigator.canShare?.(data) ?? false;
}

export async function openShareSheet(data: ShareData): Promise<'shared' | 'cancelled'> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
}

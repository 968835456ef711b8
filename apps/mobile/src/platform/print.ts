import { printAsync } from 'expo-print';

const POINTS_A_MILLIMETRE = 72 / 25.4;

/** Opens the system's print dialog for a page of this width. */
export async function printHtml(html: string, widthMm: number): Promise<void> {
  try {
    await printAsync({ html, width: Math.round(widthMm * POINTS_A_MILLIMETRE) });
  } catch (error) {
    // iOS reports a dialog that was closed as a failure.
    const wasClosed =
      error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!wasClosed) throw error;
  }
}

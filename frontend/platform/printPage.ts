import { printAsync } from 'expo-print';

const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function printPage(html: string): Promise<void> {
  await printAsync({ html, margins: IOS_MARGINS }).catch((error: { code?: string }) => {
    // iOS reports closing its print sheet as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

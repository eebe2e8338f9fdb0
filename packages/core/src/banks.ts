/** The sample bank's. No bank has it, so the demo's codes can move no real money. */
export const SAMPLE_BANK_BIN = '000000';

/** Banks by the six-digit number that Napas gives them, the largest first. Any other number works too. */
export const BANKS: { bin: string; name: string }[] = [
  { bin: '970436', name: 'Vietcombank' },
  { bin: '970415', name: 'VietinBank' },
  { bin: '970418', name: 'BIDV' },
  { bin: '970405', name: 'Agribank' },
  { bin: '970422', name: 'MB Bank' },
  { bin: '970407', name: 'Techcombank' },
  { bin: '970416', name: 'ACB' },
  { bin: '970432', name: 'VPBank' },
  { bin: '970423', name: 'TPBank' },
  { bin: '970403', name: 'Sacombank' },
  { bin: '970437', name: 'HDBank' },
  { bin: '970441', name: 'VIB' },
  { bin: '970443', name: 'SHB' },
  { bin: '970431', name: 'Eximbank' },
  { bin: '970426', name: 'MSB' },
  { bin: '970448', name: 'OCB' },
  { bin: '970440', name: 'SeABank' },
  { bin: '970449', name: 'LPBank' },
  { bin: '970428', name: 'Nam A Bank' },
  { bin: '970425', name: 'ABBANK' },
  { bin: '970429', name: 'SCB' },
  { bin: '970424', name: 'Shinhan Bank' },
  { bin: '970412', name: 'PVcomBank' },
  { bin: '970409', name: 'Bac A Bank' },
  { bin: '970419', name: 'NCB' },
  { bin: '970452', name: 'KienlongBank' },
  { bin: '970433', name: 'VietBank' },
  { bin: '970454', name: 'BVBank' },
  { bin: '970400', name: 'Saigonbank' },
  { bin: '970427', name: 'VietABank' },
  { bin: '970430', name: 'PGBank' },
  { bin: '970438', name: 'BaoViet Bank' },
];

/** The number itself, for a bank that is not listed. */
export function bankName(bin: string): string {
  return bin === SAMPLE_BANK_BIN ? 'Sample Bank' : (BANKS.find((bank) => bank.bin === bin)?.name ?? bin);
}

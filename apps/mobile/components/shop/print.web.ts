import './print.css';

export function printPage(_path: string): void {
  window.print();
}

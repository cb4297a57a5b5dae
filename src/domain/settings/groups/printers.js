import {
  address,
  choice,
  defineGroup,
  number,
  onDeviceByManager,
  toggle,
} from '../define.js';

export const printers = defineGroup('Printers', [
  {
    key: 'printer.receipt',
    label: 'Receipt printer',
    help: 'The network address of the printer for this device’s receipts; a browser uses its print dialog instead.',
    words: `IP address, connect a printer, add printer, printer setup,
      thermal, Epson, Star, ESC/POS, LAN, wifi, ethernet, port 9100, front
      counter, test print, not printing, printer not reachable, offline,
      printer, hardware, printer not working, Bluetooth, USB`,
    ...address(),
    ...onDeviceByManager,
  },
  {
    key: 'printer.kitchen',
    label: 'Kitchen printer',
    help: 'The network address of the printer for kitchen tickets.',
    words: `IP address, connect kitchen printer, order printer, ticket
      printer, prep printer, remote printer, impact, LAN, test print, tickets
      not printing`,
    ...address(),
    needs: ['kitchen.enabled'],
  },
  {
    key: 'printer.bar',
    label: 'Bar printer',
    help: 'The network address of the printer for bar tickets.',
    words: `IP address, drinks printer, beverage printer, barista printer,
      coffee station, second printer, LAN, test print`,
    ...address(),
    needs: ['kitchen.barCategories'],
  },
  {
    key: 'printer.paper',
    label: 'Paper width',
    help: 'The width of the roll in the printer.',
    words: `paper size, roll size, 58mm, 57mm, 80mm, 2 inch, 3 inch, narrow,
      wide, receipt width, side is cut off, does not fit, thermal paper,
      receipt size`,
    ...choice('80 mm', ['58 mm', '80 mm']),
    ...onDeviceByManager,
    preview: 'receipt',
  },
  {
    key: 'printer.cut',
    label: 'Cut the paper',
    help: 'The printer cuts the paper after each receipt or ticket.',
    words: `auto cutter, autocut, guillotine, knife, blade, tear off by hand,
      not cutting, partial cut`,
    ...toggle(true),
    ...onDeviceByManager,
    needs: ['printer.receipt', 'printer.kitchen', 'printer.bar'],
  },
  {
    key: 'printer.feedLines',
    label: 'Blank lines at the end',
    help: 'Empty paper fed out after the last line, before the cut.',
    words: `paper feed, line feed, bottom margin, white space, gap, padding,
      last line chopped, footer cut off, wasting paper, too much empty space
      on receipts, blank paper, bottom of receipt`,
    ...number(3, {min: 0, max: 10}),
    ...onDeviceByManager,
    needs: ['printer.receipt', 'printer.kitchen', 'printer.bar'],
  },
  {
    key: 'printer.openDrawer',
    label: 'Open the cash drawer',
    help: 'When the drawer that is plugged into the receipt printer opens.',
    words: `till drawer, cash box, drawer kick, pop the till, cash register
      opens, money tray, drawer pulse, drawer opens on card`,
    ...choice('on cash', ['never', 'on cash', 'always']),
    ...onDeviceByManager,
    needs: ['printer.receipt'],
  },
]);

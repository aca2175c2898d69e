import { berthAmong } from '@Components/Toast/placement';

const FREE = { left: 0, right: 0, bottom: 0 };
const berthIn = (width: number, ...controls) =>
  berthAmong([{ x: 0, y: 740, width, height: 60 }, ...controls], { width, height: 800 }, FREE, 300);

test('a toast stands above the tab bar, and above a tray on that', () => {
  expect(berthIn(390)).toEqual({ ...FREE, bottom: 68 });
  expect(berthIn(390, { x: 0, y: 640, width: 390, height: 100 })).toEqual({ ...FREE, bottom: 168 });
});

test('a toast stands beside an add button where there is room, and otherwise above it', () => {
  const addButton = (x: number) => ({ x, y: 670, width: 56, height: 56 });
  expect(berthIn(390, addButton(320))).toEqual({ left: 0, right: 70, bottom: 74 });
  expect(berthIn(320, addButton(250))).toEqual({ ...FREE, bottom: 138 });
});

import {v7 as uuidv7} from 'uuid';

// name, unit, price
const PRODUCTS = [
  ['Sparkling water 12 × 1 L', 'case', 8.4],
  ['Still water 24 × 500 ml', 'case', 6.9],
  ['Still water 19 L', 'jug', 5.5],
  ['Orange juice 6 × 1 L', 'case', 11.25],
  ['Apple juice 6 × 1 L', 'case', 10.5],
  ['Mango nectar 12 × 330 ml', 'case', 12.6],
  ['Iced tea 500 ml', null, 2.5],
  ['Peach iced tea 500 ml', null, 2.5],
  ['Cola 24 × 330 ml', 'case', 14.4],
  ['Cola zero 24 × 330 ml', 'case', 14.4],
  ['Lemonade 12 × 750 ml', 'case', 16.8],
  ['Ginger ale 24 × 200 ml', 'case', 15.6],
  ['Tonic water 24 × 200 ml', 'case', 15.6],
  ['Energy drink 24 × 250 ml', 'case', 26.4],
  ['Cold brew coffee 250 ml', null, 2.95],
  ['Coconut water 12 × 330 ml', 'case', 18],
  ['Kombucha 330 ml', null, 3.1],
  ['Oat drink 8 × 1 L', 'case', 15.2],
  ['Elderflower syrup 700 ml', 'bottle', 6.75],
  ['Paper cups 400 ml', 'sleeve', 4.2],
];

export const productsSeed = {
  createRecords: ({members}) =>
    members.daniel.sendCommands(
      PRODUCTS.map(([name, unit, price], index) => ({
        entity: 'product',
        payload: {
          action: 'create',
          id: uuidv7(),
          code: `P-${101 + index}`,
          name,
          unit,
          price,
        },
      })),
    ),
};

// Prices are in US dollars, and are scaled to the outlet's currency.
export const sampleMenuText = {
  groups: {
    size: {name: 'Size', min: 1, max: 1, options: {Regular: 0, Large: 0.7}},
    milk: {
      name: 'Milk',
      min: 0,
      max: 1,
      options: {'Oat milk': 0.6, 'Soy milk': 0.5, 'Skimmed milk': 0},
    },
    extras: {
      name: 'Extras',
      min: 0,
      max: 3,
      options: {'Fried egg': 1.5, Avocado: 2, Cheddar: 1, Mushrooms: 1.5},
    },
  },
  categories: {
    Coffee: [
      ['Espresso', 2.5],
      ['Americano', 3, 'size'],
      ['Cappuccino', 3.8, 'size', 'milk'],
      ['Flat white', 3.9, 'milk'],
      ['Iced latte', 4.4, 'size', 'milk'],
    ],
    Drinks: [
      ['Pot of tea', 3],
      ['Hot chocolate', 3.8, 'milk'],
      ['Orange juice', 4],
      ['Mint lemonade', 3.6],
      ['Sparkling water', 2.2],
    ],
    Kitchen: [
      ['Eggs on toast', 8, 'extras'],
      ['Grilled cheese', 7.5, 'extras'],
      ['Tomato soup', 6.5],
      ['Chicken salad', 11],
      ['Falafel wrap', 9],
    ],
    Bakery: [
      ['Butter croissant', 3.2],
      ['Cinnamon bun', 3.8],
      ['Banana bread', 3.5],
      ['Lemon tart', 5],
    ],
  },
};

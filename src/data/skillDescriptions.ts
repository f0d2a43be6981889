import type { SkillId } from './skills';

/** Each skill in a parent's words. */
export const SKILL_DESCRIPTIONS: Record<SkillId, string> = {
  'place-value':
    'Knowing that where a digit stands sets its worth: 342 is 3 hundreds, 4 tens and 2 ones. Adding and subtracting big numbers depends on it.',
  'number-line':
    'Picturing numbers as spots along a line, and counting as jumps along it: 38 + 20 is two jumps of ten from 38.',
  compare:
    'Deciding which of two numbers is greater by checking hundreds, then tens, then ones, and writing it with <, > or =.',
  rounding:
    'Finding the nearest ten or hundred: 47 is closer to 50 than to 40. It helps a child tell whether an answer makes sense.',
  'add-facts':
    'Adding and subtracting up to 20 without counting one by one: 8 + 5 is 8 + 2 + 3, until it is simply remembered.',
  'fact-families':
    'Seeing that subtraction undoes addition. A child who knows 3 + 5 = 8 also knows 5 + 3, 8 − 3 and 8 − 5.',
  'break-apart':
    'Splitting a number into friendlier pieces. For 38 + 7, use 2 of the 7 to reach 40, then add the other 5.',
  regrouping:
    'Adding and subtracting up to 1,000 by trading ten ones for a ten, or a ten for ten ones. You may know it as carrying and borrowing.',
  stories:
    'Turning a short story into a number sentence and solving it, by picturing what happens instead of hunting for a word like “more.”',
  'odd-even':
    'Telling whether a group splits into pairs with none left over, and writing an even number as a double: 14 is 7 + 7.',
  arrays:
    'Counting things in equal rows: 3 rows of 4 is 4 + 4 + 4. This is the picture behind multiplication.',
  'times-tables':
    'Recalling products from 1 × 1 to 10 × 10. It starts with the 1s, 2s and 10s, and ends with the 6s, 7s and 8s.',
  length:
    'Picking a tool, lining it up, and measuring in inches, feet, centimeters or meters; also estimating and comparing lengths.',
  time: 'Reading and setting clocks, with hands or digits, to the nearest five minutes, and telling a.m. from p.m.',
  coins:
    'Knowing what pennies, nickels, dimes and quarters are worth, and counting a mixed handful up to a dollar.',
  shopping: 'Paying an exact price with coins and bills, adding up two prices, and counting out change.',
  graphs:
    'Making picture graphs, bar graphs and line plots, and using them to answer questions like “How many more?”',
  capacity:
    'Comparing how much containers hold, reading liters on a scale, and adding or pouring off amounts.',
  weight:
    'Using a balance to compare things and to weigh them in grams and kilograms. Bigger is not always heavier.',
  shapes:
    'Naming and building shapes by their sides, corners and faces, however they are turned or stretched.',
  fractions:
    'Cutting a whole into equal halves, thirds or fourths, and seeing that more shares make each share smaller.',
  area: 'Measuring a flat space by covering it with equal squares, then counting them quickly by rows and columns.',
};

import type { en } from '../../../i18n/en';
import type { RewardArtKey, TaskArtKey } from '../../../theme/art';

/** The youngest and the oldest age for which an idea is suggested. */
type AgeRange = readonly [number, number];

export interface TaskIdea {
  /** The key of the title in `ideas.tasks`. */
  id: keyof typeof en.ideas.tasks;
  icon: TaskArtKey;
  ages: AgeRange;
  stars: number;
  dueTime: string;
  /** A list holds ISO weekdays. */
  days: 'daily' | 'weekdays' | number[];
}

export interface RewardIdea {
  /** The key of the title in `ideas.rewards`. */
  id: keyof typeof en.ideas.rewards;
  icon: RewardArtKey;
  ages: AgeRange;
  cost: number;
}

// The ideas that most families choose come first.
export const TASK_IDEAS: TaskIdea[] = [
  { id: 'morningTeeth', icon: 'toothbrush', ages: [2, 10], stars: 2, dueTime: '08:00', days: 'daily' },
  { id: 'makeBed', icon: 'bed', ages: [4, 18], stars: 3, dueTime: '08:30', days: 'daily' },
  { id: 'getDressed', icon: 'shirt', ages: [3, 7], stars: 2, dueTime: '08:00', days: 'daily' },
  { id: 'tidyToys', icon: 'teddy', ages: [2, 8], stars: 3, dueTime: '18:30', days: 'daily' },
  { id: 'homework', icon: 'homework', ages: [6, 18], stars: 5, dueTime: '17:00', days: 'weekdays' },
  { id: 'read', icon: 'books', ages: [6, 14], stars: 5, dueTime: '19:30', days: 'daily' },
  { id: 'setTable', icon: 'plate', ages: [4, 11], stars: 3, dueTime: '18:00', days: 'daily' },
  { id: 'packBag', icon: 'backpack', ages: [6, 12], stars: 2, dueTime: '19:30', days: [1, 2, 3, 4, 7] },
  { id: 'eveningTeeth', icon: 'toothbrush', ages: [2, 10], stars: 2, dueTime: '19:30', days: 'daily' },
  { id: 'washHands', icon: 'soap', ages: [2, 5], stars: 1, dueTime: '17:45', days: 'daily' },
  { id: 'shoes', icon: 'shoes', ages: [2, 7], stars: 1, dueTime: '16:30', days: 'daily' },
  { id: 'coat', icon: 'coat', ages: [3, 6], stars: 1, dueTime: '16:30', days: 'daily' },
  { id: 'brushHair', icon: 'comb', ages: [4, 8], stars: 1, dueTime: '08:00', days: 'daily' },
  { id: 'clearBreakfast', icon: 'breakfast', ages: [3, 7], stars: 2, dueTime: '08:30', days: 'daily' },
  { id: 'vegetables', icon: 'vegetables', ages: [2, 6], stars: 2, dueTime: '18:30', days: 'daily' },
  { id: 'bath', icon: 'bath', ages: [2, 6], stars: 2, dueTime: '19:00', days: [3, 7] },
  { id: 'pajamas', icon: 'moon', ages: [3, 6], stars: 1, dueTime: '19:15', days: 'daily' },
  { id: 'pictureBook', icon: 'reading', ages: [2, 5], stars: 2, dueTime: '19:30', days: 'daily' },
  { id: 'hamper', icon: 'laundry', ages: [3, 9], stars: 1, dueTime: '19:30', days: 'daily' },
  { id: 'matchSocks', icon: 'socks', ages: [3, 7], stars: 3, dueTime: '16:00', days: [7] },
  { id: 'feedPet', icon: 'kitten', ages: [5, 14], stars: 3, dueTime: '17:30', days: 'daily' },
  { id: 'waterPlants', icon: 'plant', ages: [4, 12], stars: 3, dueTime: '17:00', days: [3, 6] },
  { id: 'instrument', icon: 'piano', ages: [6, 18], stars: 5, dueTime: '17:30', days: [1, 3, 5] },
  { id: 'math', icon: 'math', ages: [7, 11], stars: 4, dueTime: '17:00', days: [2, 4] },
  { id: 'exercise', icon: 'soccer', ages: [6, 18], stars: 4, dueTime: '17:30', days: 'daily' },
  { id: 'tidyRoom', icon: 'box', ages: [7, 18], stars: 10, dueTime: '12:00', days: [6] },
  { id: 'shower', icon: 'shower', ages: [8, 13], stars: 2, dueTime: '20:00', days: 'daily' },
  { id: 'dishes', icon: 'sponge', ages: [9, 18], stars: 6, dueTime: '19:30', days: 'daily' },
  { id: 'trash', icon: 'trash', ages: [9, 18], stars: 4, dueTime: '19:00', days: [1, 4] },
  { id: 'recycling', icon: 'recycling', ages: [8, 14], stars: 4, dueTime: '17:00', days: [7] },
  { id: 'sweep', icon: 'broom', ages: [8, 18], stars: 6, dueTime: '18:00', days: [3, 6] },
  { id: 'packLunch', icon: 'lunch', ages: [9, 18], stars: 4, dueTime: '07:30', days: 'weekdays' },
  { id: 'getUp', icon: 'alarm', ages: [10, 18], stars: 2, dueTime: '07:00', days: 'weekdays' },
  { id: 'walkDog', icon: 'dog', ages: [11, 18], stars: 6, dueTime: '17:00', days: 'daily' },
  { id: 'groceries', icon: 'groceries', ages: [8, 18], stars: 5, dueTime: '16:00', days: [6] },
  { id: 'yard', icon: 'leaves', ages: [9, 18], stars: 12, dueTime: '16:00', days: [6] },
  { id: 'laundry', icon: 'laundry', ages: [12, 18], stars: 10, dueTime: '17:00', days: [7] },
  { id: 'bathroom', icon: 'bucket', ages: [12, 18], stars: 15, dueTime: '15:00', days: [6] },
  { id: 'cook', icon: 'cooking', ages: [12, 18], stars: 15, dueTime: '18:30', days: [5] },
  { id: 'screensOff', icon: 'computer', ages: [11, 18], stars: 3, dueTime: '21:00', days: 'daily' },
];

export const REWARD_IDEAS: RewardIdea[] = [
  { id: 'iceCream', icon: 'ice-cream', ages: [2, 14], cost: 30 },
  { id: 'story', icon: 'late-night', ages: [2, 7], cost: 10 },
  { id: 'gameTime', icon: 'video-game', ages: [6, 18], cost: 25 },
  { id: 'movie', icon: 'movie', ages: [4, 18], cost: 50 },
  { id: 'cartoon', icon: 'tv', ages: [2, 8], cost: 15 },
  { id: 'playground', icon: 'playground', ages: [2, 8], cost: 25 },
  { id: 'stayUp', icon: 'late-night', ages: [6, 14], cost: 40 },
  { id: 'carMusic', icon: 'headphones', ages: [5, 18], cost: 10 },
  { id: 'boardGame', icon: 'board-game', ages: [4, 12], cost: 30 },
  { id: 'baking', icon: 'cookie', ages: [3, 11], cost: 45 },
  { id: 'pancakes', icon: 'pancakes', ages: [2, 12], cost: 40 },
  { id: 'pizza', icon: 'pizza', ages: [5, 18], cost: 100 },
  { id: 'toy', icon: 'robot', ages: [2, 10], cost: 120 },
  { id: 'phoneTime', icon: 'phone', ages: [11, 18], cost: 40 },
  { id: 'pocketMoney', icon: 'money', ages: [8, 18], cost: 100 },
  { id: 'sleepover', icon: 'popcorn', ages: [8, 18], cost: 150 },
  { id: 'bowling', icon: 'bowling', ages: [8, 18], cost: 200 },
  { id: 'cinema', icon: 'ticket', ages: [9, 18], cost: 200 },
  { id: 'zoo', icon: 'zoo', ages: [2, 11], cost: 300 },
  { id: 'themePark', icon: 'ferris-wheel', ages: [7, 18], cost: 600 },
];

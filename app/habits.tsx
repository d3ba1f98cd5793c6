export { HabitsScreen as default } from '../src/features/habits/HabitsScreen';

export { HabitSheet as default } from '../../src/features/habits/HabitSheet';

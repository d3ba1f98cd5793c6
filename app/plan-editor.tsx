export { PlanEditorScreen as default } from '../src/features/plan/PlanEditorScreen';

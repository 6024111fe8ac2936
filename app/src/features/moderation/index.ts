export { SafetySheets, useBlocking, useSafetyActions, useSafetyItems } from './safety-actions';
export { VisibilityBadge } from './visibility-badge';

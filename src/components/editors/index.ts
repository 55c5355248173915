export { ChoiceField } from './choice-field';
export { DateField } from './date-field';
export { DeleteAction } from './delete-action';
export { EditorScreen } from './editor-screen';
export { AmountField, CountField, NumberField } from './number-field';
export { PickerField, type PickerBinding } from './picker-field';
export { QuantityField } from './quantity-field';
export { TextInputField } from './text-input-field';
export { StepperField } from './stepper-field';

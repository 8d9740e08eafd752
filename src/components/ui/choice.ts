/** One entry of a dropdown, a chip group or a radio list. */
export type Choice<Value> = { value: Value; label: string };

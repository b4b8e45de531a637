export type Unsubscribe = () => void;

export type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

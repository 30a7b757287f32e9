export type Unsubscribe = () => void;

export interface Subscribable<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

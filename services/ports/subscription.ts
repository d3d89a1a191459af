export type Unsubscribe = () => void;

/** Receives a stream of values. The stream ends after `onError`. */
export interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: (error: Error) => void;
}

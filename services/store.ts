/** Text kept under keys. Any call may reject. */
export interface Store {
  get(key: string): Promise<string | null>;
  set(key: string, json: string): Promise<void>;
  remove(key: string): Promise<void>;
}

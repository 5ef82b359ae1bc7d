export interface Embedder {
  /** The meaning of a text of any length, as a vector of unit length. */
  embed(text: string): Promise<Float32Array>;
}

import { toHex } from "@exodus/bytes/hex.js";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

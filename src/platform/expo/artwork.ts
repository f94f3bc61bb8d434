import { Asset } from "expo-asset";

import { getCoverPalette } from "@/theme/coverPalettes";
import amber from "@assets/images/artwork-amber.png";
import berry from "@assets/images/artwork-berry.png";
import forest from "@assets/images/artwork-forest.png";
import indigo from "@assets/images/artwork-indigo.png";
import plum from "@assets/images/artwork-plum.png";
import teal from "@assets/images/artwork-teal.png";

const ARTWORK_BY_PALETTE: Record<string, number> = { amber, berry, forest, indigo, plum, teal };

export function getArtworkAsset(coverId: string): Asset {
  return Asset.fromModule(ARTWORK_BY_PALETTE[getCoverPalette(coverId).name] ?? indigo);
}

/** Resolves to a file URL, which the lock screen can read offline. */
export async function loadArtworkUri(coverId: string): Promise<string> {
  // In an Android release, `fromModule` marks a drawable's resource name as already downloaded.
  // expo-audio needs a URL, so a second Asset copies the resource to a file.
  const { name, type, hash, uri } = getArtworkAsset(coverId);
  const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
  return asset.localUri ?? asset.uri;
}

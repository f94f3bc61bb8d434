export interface CoverPalette {
  name: string;
  primary: string;
  tint: string;
  shade: string;
}

export const COVER_PALETTES = [
  { name: "indigo", primary: "#4353B0", tint: "#DFE3F6", shade: "#2F3B85" },
  { name: "berry", primary: "#A02350", tint: "#F4DAE3", shade: "#77193B" },
  { name: "teal", primary: "#0E6F6A", tint: "#D2EBE7", shade: "#0A504C" },
  { name: "amber", primary: "#8A4D06", tint: "#F6E4C8", shade: "#6F3F06" },
  { name: "forest", primary: "#2F6B35", tint: "#D9EAD6", shade: "#224E27" },
  { name: "plum", primary: "#6E3FA3", tint: "#E7DDF4", shade: "#512E79" },
] as const satisfies CoverPalette[];

export function getCoverPaletteAt(index: number): CoverPalette {
  return COVER_PALETTES[index % COVER_PALETTES.length] ?? COVER_PALETTES[0];
}

export function getCoverPalette(id: string): CoverPalette {
  const characterCodeSum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return getCoverPaletteAt(characterCodeSum);
}

import { Image, type ImageStyle, type StyleProp } from "react-native";

import bassoon from "@/assets/instruments/bassoon.png";
import clarinet from "@/assets/instruments/clarinet.png";
import euphonium from "@/assets/instruments/euphonium.png";
import flute from "@/assets/instruments/flute.png";
import horn from "@/assets/instruments/horn.png";
import oboe from "@/assets/instruments/oboe.png";
import saxophone from "@/assets/instruments/saxophone.png";
import trombone from "@/assets/instruments/trombone.png";
import trumpet from "@/assets/instruments/trumpet.png";
import tuba from "@/assets/instruments/tuba.png";
import type { Instrument } from "@/src/domain/music/instruments";

const IMAGES: Record<Instrument, number> = {
  bassoon,
  clarinet,
  euphonium,
  flute,
  horn,
  oboe,
  saxophone,
  trombone,
  trumpet,
  tuba,
};

type Props = { instrument: Instrument; size: number; color: string; style?: StyleProp<ImageStyle> };

export function InstrumentArt({ instrument, size, color, style }: Props) {
  return (
    <Image
      aria-hidden
      source={IMAGES[instrument]}
      tintColor={color}
      fadeDuration={0}
      style={[{ width: size, height: size }, style]}
    />
  );
}

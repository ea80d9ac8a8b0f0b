import { Platform, Share } from "react-native";

export interface SharedLink {
  title: string;
  url: string;
}

export async function shareLink({ title, url }: SharedLink): Promise<"shared" | "copied"> {
  // Android's sheet has no field for a link.
  await Share.share(
    Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
  return "shared";
}

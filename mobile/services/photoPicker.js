import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** Resolves to the chosen asset, or to undefined. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // The server cannot read HEIC. Each of these makes one platform hand over a JPEG in its place.
    quality: 0.8,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}

export function FavouriteButton(_props: { artworkId: string }) {
  return null;
}

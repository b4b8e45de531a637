export function CommentsSection(_props: { artworkId: string }) {
  return null;
}

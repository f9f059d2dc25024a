import {create} from 'zustand';

/** Names the user who has just signed in with a code, and is offered a new password. */
export const usePasswordOffer = create<{userId: string | null}>(() => ({
  userId: null,
}));

export function offerPassword(userId: string): void {
  usePasswordOffer.setState({userId});
}

export function dismissPasswordOffer(): void {
  usePasswordOffer.setState({userId: null});
}

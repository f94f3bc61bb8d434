import { createStore } from "zustand/vanilla";

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

/** Holds the visible toast. A new one replaces it. */
export class Toasts {
  readonly store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  private nextId = 0;

  show(message: string, action?: ToastAction): void {
    this.store.setState({ toast: { id: this.nextId++, message, action } });
  }

  dismiss(): void {
    this.store.setState({ toast: null });
  }
}

import type {
  AppLifecycle,
  Clipboard,
  Haptics,
  IdentityProvider,
  LegalPage,
  LegalPages,
  NetworkMonitor,
  NetworkState,
  SecretStore,
} from "@/platform/adapters";
import { buildTestLoginRequest } from "@dev/test-login/testLoginProvider";

export class FakeEventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(event: Event) {
    this.listeners.forEach((listener) => listener(event));
  }
}

export class FakeAppLifecycle extends FakeEventSource<boolean> implements AppLifecycle {}

export class FakeNetworkMonitor extends FakeEventSource<NetworkState> implements NetworkMonitor {
  state: NetworkState = { isOnline: true, isCellular: false };

  async getState() {
    return this.state;
  }

  setState(changes: Partial<NetworkState>) {
    this.state = { ...this.state, ...changes };
    this.emit(this.state);
  }
}

export class FakeSecretStore implements SecretStore {
  readonly values = new Map<string, string>();

  async get(key: string) {
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string) {
    this.values.set(key, value);
  }

  async delete(key: string) {
    this.values.delete(key);
  }
}

export class FakeIdentityProvider implements IdentityProvider {
  /** Null cancels the sign-in. */
  loginName: string | null = "learner";

  async authorize() {
    return this.loginName === null ? null : buildTestLoginRequest(this.loginName);
  }
}

export class FakeHaptics implements Haptics {
  readonly playedEffects: string[] = [];

  playTick() {
    this.playedEffects.push("tick");
  }

  playSuccess() {
    this.playedEffects.push("success");
  }
}

export class FakeLegalPages implements LegalPages {
  readonly openedPages: LegalPage[] = [];

  async open(page: LegalPage) {
    this.openedPages.push(page);
  }
}

export class FakeClipboard implements Clipboard {
  text = "";

  async setText(text: string) {
    this.text = text;
  }
}

import type { ShareService } from '../../src/services/system';

export class FakeShareService implements ShareService {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { path: string; mimeType: string }[] = [];
  readonly copiedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(path: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ path, mimeType });
  }

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }
}

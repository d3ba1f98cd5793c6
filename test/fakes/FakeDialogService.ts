import type { ConfirmationRequest, DialogService } from '../../src/services/dialog';

export class FakeDialogService implements DialogService {
  readonly requests: ConfirmationRequest[] = [];
  answer = true;

  async requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.requests.push(request);
    return this.answer;
  }
}

interface Fault<Operation> {
  /** Every operation, when omitted. */
  operation?: Operation;
  /** A substring of the key or path; every one, when omitted. */
  target?: string;
  /** Makes the operation slow instead of making it fail. */
  delayMs?: number;
}

export function wait(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Makes the matching operations of a fake fail or lag, until `clearFaults`. */
export class FaultInjector<Operation> {
  private faults: Fault<Operation>[] = [];

  injectFault(fault: Fault<Operation>): void {
    this.faults.push(fault);
  }

  clearFaults(): void {
    this.faults = [];
  }

  protected async applyFault(operation: Operation, target: string): Promise<void> {
    const fault = this.faults.find(
      (candidate) =>
        (candidate.operation ?? operation) === operation && target.includes(candidate.target ?? ''),
    );
    if (!fault) return;
    if (fault.delayMs === undefined) {
      throw new Error(`Injected fault in ${String(operation)} of "${target}".`);
    }
    await wait(fault.delayMs);
  }
}

declare module 'saxen' {
  export class Parser {
    on(event: string, hook: (text: string, attributes: () => Record<string, string>) => void): void;
    write(xml: string): void;
    end(): void;
  }
}

export interface Billing {
    getPrice(): Promise<string>;
}

export class FakeDraftFiles {}

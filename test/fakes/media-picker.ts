export class FakeMediaPicker {}

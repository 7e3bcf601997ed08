export class FakeUploader {}

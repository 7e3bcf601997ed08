/** Holds each upload open until the test calls `respond` or `fail` on it. */
export class FakeUploader {
  requests = [];

  upload(request) {
    return new Promise((resolve, reject) => {
      const fail = () => reject(new Error('Network Error'));
      request.signal.addEventListener('abort', fail);
      this.requests.push({
        ...request,
        fail,
        respond: (status, body) => resolve({ status, body }),
      });
    });
  }
}

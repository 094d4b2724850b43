/** A refusal to store whose message is meant for the user. */
export class StorageRefusal extends Error {}

export class NewerFormatError extends StorageRefusal {
  constructor() {
    super('Your wishes were saved by a newer version of the app. Update the app to open them.');
  }
}

export async function seedSetups() {}

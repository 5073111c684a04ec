export async function seedDebriefs() {}

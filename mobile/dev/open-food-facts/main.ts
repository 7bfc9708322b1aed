import { createSampleServer } from "./createSampleServer";
import { SAMPLE_PRODUCTS } from "./sampleProducts";
import { SAMPLE_SERVER_PORT } from "./sampleServerPort";

createSampleServer().listen(SAMPLE_SERVER_PORT, () => {
  console.log(`Serving sample products on port ${SAMPLE_SERVER_PORT}:`);
  for (const product of SAMPLE_PRODUCTS) console.log(`  ${product.code}  ${product.product_name}`);
});

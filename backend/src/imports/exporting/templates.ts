import type { ImportKind } from '@coffee-cart/core/contracts/imports';

/** The menu's example is made of the inventory's, so the two cost together. */
const TEMPLATES: Record<ImportKind, string> = {
  inventory: `Name,Category,Unit,In stock,Reorder level,Pack size,Pack unit,Pack price,Vendor
Espresso beans,Coffee,g,4500,2000,5,lb,62.50,Hilltop Roasters
Whole milk,Dairy,ml,7500,4000,1,gal,4.29,Valley Dairy
Oat milk,Dairy,fl oz,384,128,12 x 32,fl oz,42.00,Valley Dairy
Sugar,Pantry,g,2000,500,2,kg,3.20,
Paper cup,Packaging,each,300,100,50,each,6.00,
`,
  menu: `Menu item,Size,Category,Price,Ingredient,Quantity,Unit,Batch yield
Espresso,,Hot drinks,3.00,Espresso beans,18,g,
Latte,Small,Hot drinks,4.50,Espresso beans,18,g,
Latte,Small,Hot drinks,4.50,Whole milk,240,ml,
Latte,Small,Hot drinks,4.50,Paper cup,1,each,
Latte,Large,Hot drinks,5.00,Espresso beans,18,g,
Latte,Large,Hot drinks,5.00,Whole milk,330,ml,
Latte,Large,Hot drinks,5.00,Paper cup,1,each,
Oat steamer,,Hot drinks,4.00,Oat milk,10,fl oz,
Oat steamer,,Hot drinks,4.00,Simple syrup,15,ml,
Simple syrup,,,,Sugar,500,g,750 ml
`,
  equipment: `Name,Category,Make,Model,Serial number,Location,Status,Purchase date,Purchase price,Warranty end,Useful life (months),Vendor,Notes
Espresso machine,Brewing,La Marzocco,Linea Mini,LM-004217,Cart,Working,2025-03-14,5900.00,2027-03-14,120,Hilltop Roasters,Filtered water only
Grinder,Brewing,Mazzer,Mini,MZ-12345,Cart,Working,2024-11-02,849.50,2025-11-02,84,,
Generator,Power,Honda,EU2200i,EAMT-1120934,Store room,Needs repair,2023-06-30,1199.00,2026-06-30,60,,
`,
};

export const templateOf = (kind: ImportKind): string => TEMPLATES[kind];

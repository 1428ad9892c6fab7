import { followLink, painted } from '@/tests/support/follow-link';
import { expect, expectSpoken, test } from '@/tests/support/journey';

/** Links end up in lecture notes, so these names must last. Each value has a closed form. */
const LINKS = {
  // W₁ = cos πx, and sin(0.1π)/0.1 = 3.090.
  '/pathological?a=0.9&b=7&N=1&x0=-2&x1=2&probeX=0.5&kMax=2': {
    verdict: /^经典条件成立/,
    'probe-value': /^部分和，0，/,
    'forward-1': '向前差商，-3.090，严格界',
    'backward-1': '向后差商，-3.090，严格界',
    'central-1': '中心差商，-3.090，严格界',
  },
  '/integral?fn=expr&expr=x&a=1&b=3&n=2': {
    verdict: /^黎曼可积/,
    upper: /^达布上和，5[.0]*，(精确|严格界)$/,
    lower: /^达布下和，3[.0]*，(精确|严格界)$/,
    gap: /，2[.0]*，(精确|严格界)$/,
    lebesgue: /^勒贝格积分，4[.0]*，(精确|严格界)$/,
    'upper-sampled': /，5[.0]*，估计$/,
    'lower-sampled': /，3[.0]*，估计$/,
  },
  '/measure?level=2&fat=false&r=0.25&probePoint=2/3': {
    count: '区间个数，4，精确',
    length: '总长度，0.4444，精确',
    membership: /^属于/,
    binary: '二进制像，0.5，精确',
  },
  // Height n on a width of 1/n².
  '/convergence?sequence=custom&n=10&p=1&eps=0.5&x=1/2&alpha=1&beta=2&expr=x/n&limit=x': {
    sup: '误差的上确界，10，精确',
    'bad-set': '超差集的测度，0.01，精确',
    'lp-norm': 'Lp 距离，0.1，精确',
    'mode-pointwise': '逐点收敛，成立',
    'mode-uniform': '一致收敛，不成立',
    'mode-ae': '几乎处处收敛，成立',
    'mode-measure': '依测度收敛，成立',
    'mode-lp': 'Lp 收敛，成立',
  },
  '/fractal?shape=cantor&level=4&kMax=3&grid=3': {
    'boxes-3': '方格数，8，精确',
    slope: '拟合斜率，0.6309，估计',
  },
  '/workbench?tool=diffquot&expr=abs(x)/x&x0=0&fx0=1&hList=0.1,0.01': {
    'probe-value': /，1，精确$/,
    'forward-2': '向前差商，0，精确',
    'backward-2': '向后差商，200，精确',
    'central-2': '中心差商，100，精确',
  },
  // Two samples of the one cell see only its ends.
  '/workbench?tool=darboux&expr=1-x^2&a=-1&b=1&n=1&m=2': {
    upper: /^达布上和，2[.0]*，/,
    'upper-sampled': /，0[.0]*，估计$/,
  },
  '/workbench?tool=volume&expr=1&method=shell': { volume: '体积，3.14159，估计' },
  '/atlas?kind=function&has=continuous,monotone&lacks=lipschitz': { 'atlas-answer': /^有例子/ },
  '/atlas?kind=function&has=continuous&lacks=bounded': { 'atlas-answer': /^不可能/ },
  '/atlas?q=zzzz': { 'atlas-answer': /^尚未收录/ },
};

const queryOf = (link) => Object.fromEntries(new URLSearchParams(link.split('?')[1]));

test('every published parameter is read, kept in the address and heard', async ({ page }) => {
  await page.goto('/about');
  await page.getByRole('heading').first().waitFor();
  for (const [link, results] of Object.entries(LINKS)) {
    await followLink(page, link);
    for (const [testID, label] of Object.entries(results)) await expectSpoken(page, testID, label);
    // The app rewrites the address from a shorter timer than this.
    await page.evaluate(() => new Promise((done) => setTimeout(done, 300)));
    await painted(page);
    // Read once: a check that retried would outlast a toast.
    expect(await page.getByTestId(/^(params-warning|toast)$/).allTextContents()).toEqual([]);
    expect(queryOf(page.url())).toMatchObject(queryOf(link));
  }
});

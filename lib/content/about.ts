export const aboutText = {
  title: '关于',
  link: '关于反例镜',
  linkHint: '版本、隐私、结果标记和开源许可',
  version: (version: string): string => `版本 ${version}`,
  summary:
    '反例镜把实分析里的反例做成可以动手的图：调参数，放大，取点，看清直觉在哪一步出了错，再读它的证明。',
  privacy: '隐私',
  privacyPromises: [
    '反例镜不收集任何数据。没有账号，没有统计和广告，也不申请任何权限。',
    '所有计算都在这台设备上完成。实验、笔记和进度也只存在这里，除非你自己导出。',
  ],
  badges: '结果的三种标记',
  verdicts: '“成立”和“不成立”只来自证明，从不来自采样。证明不了的，就写“未能判定”。',
  licences: '开源许可',
  licencesHint: '反例镜使用了下列软件和字体。点开可以阅读许可原文。',
  covered: (name: string, count: number): string => (count > 1 ? `${name} 等 ${count} 项` : name),
};
